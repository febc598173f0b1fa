// Stands in for global.css, which only the bundler compiles.
module.exports = {};
