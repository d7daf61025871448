export {deliverPassMail} from './deliverPassMail';
export {writeSampleData} from './writeSampleData';
