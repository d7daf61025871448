const {createNodeProject} = require('../test/createNodeProject');

module.exports = createNodeProject('desktop', ['@noble', '@scure']);
