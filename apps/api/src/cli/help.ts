export const help = `Usage: team-task-payroll-manager [command]

Commands:
  serve                    Serve the API and the web app (the default)
  backup [file]            Write a backup, into BACKUP_DIR or whole into one file; safe while serving
  restore <file>           Load a backup, with the server stopped
    --force                Replace data that is already there
    --key <file>           Decrypt with the age secret key in this file
    --skip-lost-photos     Go on without photos that are missing or damaged

Options:
  -h, --help               Show this text
  -v, --version            Show the version

Settings, as environment variables:
  PORT, HOST               Where to listen (3000, 127.0.0.1)
  PUBLIC_URL               The address that people open (http://localhost:PORT)
  DATA_DIR                 The folder of the SQLite database (./data)
  DATABASE_URL             A postgres:// URL, to use PostgreSQL instead
  SMTP_URL, MAIL_FROM      Outgoing mail; without it, sign-in codes are printed here
  BACKUP_DIR               The folder of the backups (DATA_DIR/backups)
  BACKUPS_KEPT             How many daily backups to keep (30)
  BACKUP_PUBLIC_KEYS       The age public keys to encrypt backups to
  SIGN_UP                  Who may make an account: open, or invited for a private server (open)
  TRUST_PROXY              The proxies whose X-Forwarded-For is believed, as addresses or ranges
  RATE_LIMIT               Calls a minute for one user, or one address before sign-in (3000)
  PHOTO_STORAGE_MB         What one organization's task photos may take (5000)
  DAILY_WRITE_MB           What one account may write in a day (50)
  SOCKETS_PER_ACCOUNT      Live connections for one account (50)
  CORS_ORIGINS             Other web origins that may call the API
  APPLE_APP_IDS, ANDROID_PACKAGES, ANDROID_CERT_FINGERPRINTS
                           The phone apps that may use passkeys and open invite links`;
