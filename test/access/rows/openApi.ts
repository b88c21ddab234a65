import { openApiRoutes } from '../../../src/types/openApi';
import { everyone, type Row } from '../Row';

export const rows: Row[] = [{ route: openApiRoutes.openApi, allowed: everyone }];
