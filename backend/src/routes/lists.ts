import { endpoints, getQueryPosition } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { loadListDetail } from '../db/lists';
import { requireVisibleUser } from '../db/users';
import { registerEndpoint } from '../http/endpoint';
import { listOwnLists, listPopularLists, listUserLists } from '../services/lists/browsing';
import { createList, deleteList, updateList } from '../services/lists/editing';
import { addListItem, removeListItem, reorderList } from '../services/lists/items';
import { loadPodium, setPodium } from '../services/lists/podium';
import { listSavedLists, saveList, unsaveList } from '../services/lists/saving';

export function registerListRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.createList, async ({ viewer, body }) =>
    loadListDetail(context, viewer.id, await createList(context, viewer.id, body)),
  );

  registerEndpoint(app, endpoints.getList, ({ viewerId, params }) =>
    loadListDetail(context, viewerId, params.id),
  );

  registerEndpoint(app, endpoints.updateList, async ({ viewer, params, body }) => {
    await updateList(context, viewer.id, params.id, body);
    return loadListDetail(context, viewer.id, params.id);
  });

  registerEndpoint(app, endpoints.deleteList, ({ viewer, params }) =>
    deleteList(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.addListItem, ({ viewer, params }) =>
    addListItem(context, viewer.id, params.id, params.dishId),
  );

  registerEndpoint(app, endpoints.removeListItem, ({ viewer, params }) =>
    removeListItem(context, viewer.id, params.id, params.dishId),
  );

  registerEndpoint(app, endpoints.reorderList, ({ viewer, params, body }) =>
    reorderList(context, viewer.id, params.id, body.dishIds),
  );

  registerEndpoint(app, endpoints.saveList, ({ viewer, params }) => saveList(context, viewer.id, params.id));

  registerEndpoint(app, endpoints.unsaveList, ({ viewer, params }) =>
    unsaveList(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.listOwnLists, async ({ viewer, query }) => ({
    items: await listOwnLists(context, viewer.id, query.dishId ?? null),
  }));

  registerEndpoint(app, endpoints.listSavedLists, ({ viewer, query }) =>
    listSavedLists(context, viewer.id, query),
  );

  registerEndpoint(app, endpoints.listUserLists, async ({ viewerId, params, query }) => {
    await requireVisibleUser(context, viewerId, params.id);
    return listUserLists(context, viewerId, params.id, query);
  });

  registerEndpoint(app, endpoints.listPopularLists, async ({ viewerId, query }) => ({
    items: await listPopularLists(context, viewerId, getQueryPosition(query)),
  }));

  registerEndpoint(app, endpoints.getPodium, async ({ viewer }) => ({
    podium: await loadPodium(context, viewer.id, viewer.id),
  }));

  registerEndpoint(app, endpoints.setPodium, async ({ viewer, body }) => {
    await setPodium(context, viewer.id, body.dishIds);
    return { podium: await loadPodium(context, viewer.id, viewer.id) };
  });
}
