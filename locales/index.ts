import auth from './en/auth.json';
import backlog from './en/backlog.json';
import cleanup from './en/cleanup.json';
import common from './en/common.json';
import compose from './en/compose.json';
import detail from './en/detail.json';
import inbox from './en/inbox.json';
import notifications from './en/notifications.json';
import plans from './en/plans.json';
import search from './en/search.json';
import settings from './en/settings.json';
import todos from './en/todos.json';

export const resources = {
  en: {
    auth,
    backlog,
    cleanup,
    common,
    compose,
    detail,
    inbox,
    notifications,
    plans,
    search,
    settings,
    todos,
  },
};
