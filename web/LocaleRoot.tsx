import {type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** Gives the page the app's language and writing direction. react-native-web resolves start and end from `dir`. */
export function LocaleRoot({children}: PropsWithChildren) {
  const {i18n} = useTranslation();
  const lang = i18n.language;
  const dir = i18n.dir();

  useEffect(() => {
    Object.assign(document.documentElement, {lang, dir});
  }, [lang, dir]);

  return (
    <View {...{dir}} style={StyleSheet.absoluteFill}>
      {/* As on a phone, text aligns with the layout and not with its own script. */}
      <style>
        {'[dir=rtl] [dir=auto] {text-align: right} [dir=rtl] :placeholder-shown {direction: rtl}'}
      </style>
      {children}
    </View>
  );
}
