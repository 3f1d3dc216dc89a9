import {View} from 'react-native';

import {LegalRow} from '../../components/settings/LegalRow';
import {SupportRow} from '../../components/settings/SupportRow';
import {ListGroup} from '../../components/ui/ListRow';
import {useTheme} from '../../context/ThemeContext';

export function HelpRows() {
  const {tw} = useTheme();

  return (
    <View style={tw`px-4 pb-4`}>
      <ListGroup>
        <LegalRow name="rules" />
        <SupportRow />
      </ListGroup>
    </View>
  );
}
