import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE, type Persistor } from 'redux-persist';

import { reportError } from '@/lib/reportError';
import type { UserStorage } from '@/lib/storage/userStorage';

import { noteDraftsSlice } from './noteDraftsSlice';
import { patientFilterSlice } from './patientFilterSlice';
import { profileSlice } from './profileSlice';

/** Raise it, and give `persistReducer` a migration, when the shape of a released slice changes. */
const STORAGE_VERSION = 1;

const rootReducer = combineSlices(noteDraftsSlice, profileSlice, patientFilterSlice);

export type RootState = ReturnType<typeof rootReducer>;

/** Creates one user's store, and resolves once it holds what they last saved on this device. */
export async function openUserStore(storage: UserStorage) {
  const persistConfig = {
    key: 'state',
    version: STORAGE_VERSION,
    storage,
    // With a timeout, a slow read would start from an empty state and then overwrite the stored drafts.
    timeout: 0,
    writeFailHandler: (error: Error) => reportError('persistState', error),
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  return { store, persistor };
}

export type UserStore = Awaited<ReturnType<typeof openUserStore>>['store'];

export const useAppDispatch = useDispatch.withTypes<UserStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<UserStore>();
