CREATE TABLE support_requests (
  id uuid PRIMARY KEY,
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  topic text NOT NULL,
  message text NOT NULL,
  diagnostics jsonb,
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX support_requests_user_index ON support_requests (user_id, sequence_number);
CREATE INDEX support_requests_status_index ON support_requests (status, sequence_number);

CREATE TABLE support_replies (
  id uuid PRIMARY KEY,
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES support_requests ON DELETE CASCADE,
  message text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX support_replies_request_index ON support_replies (request_id, sequence_number);
