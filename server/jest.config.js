const {createNodeProject} = require('../test/createNodeProject');

module.exports = createNodeProject('server', ['@noble', '@scure', 'jose', 'node-pg-migrate']);
