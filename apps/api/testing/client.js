export { apiClient } from '../standIn/client.ts';
export { makeCompany } from '../standIn/company.ts';
