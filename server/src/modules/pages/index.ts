import { defineModule } from '../../module';
import { serveAppLinks } from './appLinks';
import { serveAssets } from './assets';
import { serveDocuments } from './documents';

export const pages = defineModule(
  {},
  {
    routes(http, services) {
      serveAssets(http);
      serveDocuments(http, services);
      serveAppLinks(http, services);
    },
  },
);
