// Node's own --env-file-if-exists prints a line whenever there is no such file.
if (require("node:fs").existsSync(".env")) process.loadEnvFile();
