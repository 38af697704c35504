CREATE INDEX theme_reports_created_at_index ON theme_reports (created_at);
