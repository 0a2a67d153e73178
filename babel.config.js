module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
