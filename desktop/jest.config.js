const {createNodeProject} = require('../test/createNodeProject');

module.exports = createNodeProject('desktop', ['@exodus', '@noble', '@scure', 'jose', 'libqp']);
