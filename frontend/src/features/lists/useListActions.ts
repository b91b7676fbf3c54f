import { endpoints, type EndpointInput, type ListDetail, type Review } from '@platazo/contract';
import { invalidateEndpoints, patchCachedEntities, setEndpointData } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { setLastList } from '../../data/store/history';

/** The list calls, each followed by the cache updates that it requires. */
export function useListActions() {
  const { api, queryClient, store } = useServices();

  const refreshLists = () =>
    invalidateEndpoints(queryClient, [endpoints.listOwnLists, endpoints.listUserLists, endpoints.getList]);

  function cacheList(list: ListDetail): ListDetail {
    setEndpointData(queryClient, endpoints.getList, { params: { id: list.id } }, list);
    return list;
  }

  function markDishSaved(dishId: string, isDishSaved: boolean): void {
    patchCachedEntities<Review>(
      queryClient,
      (review) => review.dishId === dishId && review.isDishSaved === !isDishSaved,
      () => ({ isDishSaved }),
    );
  }

  const fetchOwnLists = async (dishId: string) =>
    (await api.call(endpoints.listOwnLists, { query: { dishId } })).items;

  return {
    refreshLists,
    cacheList,
    fetchOwnLists,
    async createList(body: EndpointInput<typeof endpoints.createList>['body']): Promise<ListDetail> {
      const list = cacheList(await api.call(endpoints.createList, { body }));
      void refreshLists();
      return list;
    },
    async updateList(
      id: string,
      body: EndpointInput<typeof endpoints.updateList>['body'],
    ): Promise<ListDetail> {
      const list = cacheList(await api.call(endpoints.updateList, { params: { id }, body }));
      void refreshLists();
      return list;
    },
    async addDish(listId: string, dishId: string): Promise<void> {
      await api.call(endpoints.addListItem, { params: { id: listId, dishId } });
      store.dispatch(setLastList(listId));
      markDishSaved(dishId, true);
    },
    async removeDish(listId: string, dishId: string): Promise<void> {
      await api.call(endpoints.removeListItem, { params: { id: listId, dishId } });
      const lists = await fetchOwnLists(dishId);
      markDishSaved(
        dishId,
        lists.some((list) => list.containsDish),
      );
    },
  };
}
