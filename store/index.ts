import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE, type Persistor } from 'redux-persist';

import { createDraftStorage } from '@/lib/drafts/draftStorage';
import { reportError } from '@/lib/reportError';
import type { UserStorage } from '@/lib/storage/userStorage';

import { noteDraftsSlice, setNoteDraft } from './noteDraftsSlice';
import { patientFilterSlice } from './patientFilterSlice';
import { profileSlice } from './profileSlice';
import { setTemplateEdits, templateEditsSlice } from './templateEditsSlice';

const rootReducer = combineSlices(noteDraftsSlice, profileSlice, patientFilterSlice, templateEditsSlice);

export type RootState = ReturnType<typeof rootReducer>;

/** Creates one user's store, and resolves once it holds what they last saved on this device. */
export async function openUserStore(storage: UserStorage) {
  const draftStorage = createDraftStorage(storage);
  const persistConfig = {
    key: 'state',
    storage,
    blacklist: [noteDraftsSlice.reducerPath],
    // With a timeout, a slow read would start from an empty state and then overwrite the stored one.
    timeout: 0,
    writeFailHandler: (error: Error) => reportError('persistState', error),
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: draftStorage },
        // The check would walk a draft's whole template on each keystroke.
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE, setNoteDraft.type, setTemplateEdits.type],
          ignoredPaths: [noteDraftsSlice.reducerPath, templateEditsSlice.reducerPath],
        },
      }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  for (const draft of await draftStorage.loadDrafts()) store.dispatch(setNoteDraft(draft));
  return { store, persistor };
}

export type UserStore = Awaited<ReturnType<typeof openUserStore>>['store'];

export const useAppDispatch = useDispatch.withTypes<UserStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<UserStore>();
