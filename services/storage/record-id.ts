export { randomUUID as createRecordId } from 'expo-crypto';
