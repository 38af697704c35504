const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention and
// statement timeout. Single codes: 25P03 idle transaction timeout, 40P01 deadlock.
const SQL_STATE_PATTERN = /^((08|53|57)[0-9A-Z]{3}|25P03|40P01)$/;
// node-postgres raises these without a code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed)/;

export function isDatabaseUnavailableError(error: Error & { code?: string }): boolean {
  const code = error.code ?? '';
  return (
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    SQL_STATE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
