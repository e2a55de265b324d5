import type {Item} from '@hayamimi/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {create} from 'zustand';
import {navigationRef} from '../../navigation/navigationRef';
import {openItemPage} from '../../services/openItemPage';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {useFavouriteAction} from './useFavouriteAction';

// The item stays after closing, so that the sheet keeps its words while it fades.
const useItemMenu = create<{item: Item | null; visible: boolean}>(() => ({
  item: null,
  visible: false,
}));

export const showItemMenu = (item: Item) => useItemMenu.setState({item, visible: true});

const close = () => useItemMenu.setState({visible: false});

const Actions = ({item}: {item: Item}) => {
  const {t} = useTranslation();
  const actions = [
    useFavouriteAction(item),
    {icon: 'open-in-new', label: t('item.openPage'), onPress: () => openItemPage(item)} as const,
  ];
  return actions.map(({icon, label, onPress}, index) => (
    <Row
      key={index}
      icon={icon}
      label={label}
      onPress={() => {
        close();
        onPress();
      }}
    />
  ));
};

/** What a long press on an item offers. One sheet serves every list. */
export const ItemMenu = () => {
  const {item, visible} = useItemMenu();
  // It belongs to no screen, so it gets no blur event when a notification opens one.
  useEffect(() => navigationRef.addListener('state', close), []);
  return (
    item && (
      <Sheet flush visible={visible} title={item.title} onClose={close}>
        <Actions item={item} />
      </Sheet>
    )
  );
};
