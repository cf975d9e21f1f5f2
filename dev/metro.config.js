const { createMetroConfig } = require('@chalkmark/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
