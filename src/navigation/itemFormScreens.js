import { AddItemScreen } from '../screens/itemForm/AddItemScreen';
import { EditItemScreen } from '../screens/itemForm/EditItemScreen';

// Only a swipe from the edge goes back: the photo strip and the pickers scroll under the finger.
const options = { fullScreenGestureEnabled: false };

export const ITEM_FORM_SCREENS = [
  { name: 'AddItem', component: AddItemScreen, options },
  { name: 'EditItem', component: EditItemScreen, options },
];
