// Tells the failures that pass by themselves, or with the owner's help, from mistakes in the code.

const codeOf = (error: Error) => ('code' in error ? String(error.code) : '');

/** SQLite reports a quota or a file-size limit as a failed write. 53100 is PostgreSQL's full disk. */
export const isDiskFull = (error: Error) =>
  /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|SHMSIZE)|53100)$/.test(codeOf(error));

/** PostgreSQL's classes: 08 connection, 40 deadlock, 53 resources, 57 shutdown. */
const passingCodes =
  /^(SQLITE_BUSY.*|(08|40|53|57)\w{3}|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** The driver gives these no code. */
const lostConnection = /^Connection terminated|is not queryable$|when trying to connect$/;

export const isDatabaseAway = (error: Error) =>
  passingCodes.test(codeOf(error)) || lostConnection.test(error.message);
