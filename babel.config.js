// Used by Jest. Metro takes its configuration from each Expo project.
module.exports = { presets: ['babel-preset-expo'] };
