require("../scripts/lib/load-env");

process.loadEnvFile(`${__dirname}/defaults.env`);
