// `npm run fonts` links these into both native projects.
module.exports = { assets: ['./assets/fonts'] };
