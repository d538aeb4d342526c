import admin from '@features/admin/locales/en.json';
import auth from '@features/auth/locales/en.json';
import chats from '@features/chats/locales/en.json';
import conversation from '@features/conversation/locales/en.json';
import groupInfo from '@features/group-info/locales/en.json';
import location from '@features/location/locales/en.json';
import media from '@features/media/locales/en.json';
import search from '@features/search/locales/en.json';
import settings from '@features/settings/locales/en.json';
import wallpaper from '@features/wallpaper/locales/en.json';
import notifications from '@features/notifications/locales/en.json';
import common from '@shared/locales/en.json';

/** One namespace per feature, beside the default `common`. */
export const englishResources = {
  common,
  admin,
  auth,
  chats,
  conversation,
  groupInfo,
  location,
  media,
  search,
  settings,
  wallpaper,
  notifications,
};
