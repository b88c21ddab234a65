import { healthRoutes } from '../../../src/types/health';
import { everyone, type Row } from '../Row';

export const rows: Row[] = [{ route: healthRoutes.health, allowed: everyone }];
