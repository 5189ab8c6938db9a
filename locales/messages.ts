import about from './fa/about.json';
import book from './fa/book.json';
import common from './fa/common.json';
import crash from './fa/crash.json';
import downloads from './fa/downloads.json';
import favorites from './fa/favorites.json';
import glossary from './fa/glossary.json';
import home from './fa/home.json';
import playback from './fa/playback.json';
import reader from './fa/reader.json';
import search from './fa/search.json';
import selection from './fa/selection.json';
import settings from './fa/settings.json';
import storage from './fa/storage.json';
import unlock from './fa/unlock.json';

export const MESSAGES = {
  about,
  book,
  common,
  crash,
  downloads,
  favorites,
  glossary,
  home,
  playback,
  reader,
  search,
  selection,
  settings,
  storage,
  unlock,
};
