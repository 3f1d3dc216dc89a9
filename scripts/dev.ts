/** `npm run dev`: prepares the database, then runs the API and the browser preview until Ctrl-C. */
import concurrently from 'concurrently';

import {API_PORT, EXPO_ENVIRONMENT, PREVIEW_PORT} from './environment';
import {requireServerPackages, runServerCommand} from './prerequisites';

requireServerPackages();
runServerCommand('prepare');

console.log(`
  App         http://localhost:${PREVIEW_PORT}
  API         http://localhost:${API_PORT}
  Mail inbox  http://localhost:${API_PORT}/dev/mail
`);

const {result} = concurrently(
  [
    {name: 'api', command: 'poetry -C server run python -m dev serve'},
    {
      name: 'app',
      command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
result.catch(() => process.exit(1));
