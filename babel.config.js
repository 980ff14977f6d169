/** The API's address for this bundle. A release takes only HTTPS. */
function apiUrl(release) {
  const url = process.env.HIMMA_API_URL;
  if (release && !/^https:\/\/[^/]/.test(url)) {
    throw new Error(
      "A release build needs HIMMA_API_URL: the API's https:// address.",
    );
  }
  return url || 'http://localhost:3000';
}

module.exports = api => {
  const release = api.env('production');
  process.env.HIMMA_API_URL = api.cache.using(() => apiUrl(release));
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['HIMMA_API_URL'] },
      ],
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
