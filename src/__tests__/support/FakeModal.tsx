import {useEffect, useEffectEvent} from 'react';
import {type ModalProps, Platform} from 'react-native';

let isModalPresented = false;

/** Like the native Modal on iOS, this reports its dismissal and cannot be presented beside another. */
export function FakeModal({visible = true, onDismiss, children}: ModalProps) {
  const notifyDismissal = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => {
    if (!visible) {
      return;
    }
    if (isModalPresented) {
      throw new Error('Expected at most 1 visible Modal, got 2');
    }
    isModalPresented = true;
    return () => {
      isModalPresented = false;
      notifyDismissal();
    };
  }, [visible]);
  return visible ? children : null;
}
