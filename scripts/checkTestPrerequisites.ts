import './environment';

import {requireChromiumPath, requireServerPackages, runServerCommand} from './prerequisites';

requireServerPackages();
requireChromiumPath();
runServerCommand('check');
