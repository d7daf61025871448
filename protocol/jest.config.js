const {createNodeProject} = require('../test/createNodeProject');

module.exports = createNodeProject('protocol', ['@noble', '@scure']);
