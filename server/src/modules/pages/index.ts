import { defineModule } from '../../module';
import { serveAppLinks } from './appLinks';
import { serveDocuments } from './documents';

export const pages = defineModule(
  {},
  {
    routes(http, services) {
      serveDocuments(http, services);
      serveAppLinks(http, services);
    },
  },
);
