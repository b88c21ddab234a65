import { schoolRoutes } from '../../../src/types/school';
import { everyone, type Row } from '../Row';

export const rows: Row[] = [{ route: schoolRoutes.school, allowed: everyone }];
