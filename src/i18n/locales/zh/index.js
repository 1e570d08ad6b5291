import auth from './auth.json';
import common from './common.json';
import item from './item.json';
import itemForm from './itemForm.json';
import overview from './overview.json';
import settings from './settings.json';
import stock from './stock.json';
import sync from './sync.json';

export const zh = { auth, common, item, itemForm, overview, settings, stock, sync };
