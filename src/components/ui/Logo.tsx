import {Image} from 'expo-image';

import logoImage from '../../assets/logo.png';

export function Logo({size}: {size: number}) {
  return <Image aria-hidden source={logoImage} style={{width: size, height: size}} />;
}
