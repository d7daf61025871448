const {createNodeProject} = require('../test/createNodeProject');

module.exports = createNodeProject('server', ['@noble', '@scure']);
