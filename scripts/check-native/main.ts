import {testCore} from './android/testCore';

const problems = testCore();
console.log(problems.join('\n') || 'android/core: passed');
process.exitCode = problems.length > 0 ? 1 : 0;
