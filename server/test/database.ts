export {createTestDatabase} from '../../dev/server/databases';
