/** The server's input rules for projects, read from its OpenAPI file. */
import {ProjectRequestSchema} from '../api/generated/schemas.gen';

export const MAX_PROJECT_TITLE_GRAPHEMES = ProjectRequestSchema.properties.title['x-maxGraphemes'];
export const MAX_MATERIAL_COUNT = ProjectRequestSchema.properties.materials.maxItems;
