module.exports = require('../web/createMetroConfig')(__dirname);
