import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { hairProfileSchema } from '@/api/recordSchemas';
import type { HairProfile } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { profileChangeDescription } from '@/copy/profile';
import type { AccountScope } from '@/sync/accountScope';
import type { CollectionState } from '@/sync/collection';

const PROFILE_ID = 'profile';

/** `unavailable`: the first fetch on this device failed, so the member may still have a profile. */
type ProfileStatus = 'loading' | 'unavailable' | 'missing' | 'ready';

interface ProfileState {
  profile: HairProfile | null;
  status: ProfileStatus;
  /** Increases whenever `profile` changes. It is not persisted. */
  profileVersion: number;
  /** The server has this profile, so its filters and recommendations reflect it. */
  isSynced: boolean;
}

export function createProfileStore({ api, addCollection }: AccountScope) {
  const collection = addCollection<HairProfile>({
    name: 'profile',
    version: 1,
    schema: hairProfileSchema,
    getId: () => PROFILE_ID,
    describeRecord: () => profileChangeDescription,
    async fetchRecords() {
      const profile = await unwrapData(api.GET('/me/profile'));
      return profile ? [profile] : [];
    },
    sendSave: (body) => unwrapData(api.PUT('/me/profile', { body })),
    // The empty prefix matches every query: searches, recommendations and reviews use the profile.
    getAffectedQueryKeys: () => [[]],
  });
  const state = createStore<ProfileState>(() => ({
    profile: null,
    status: 'loading',
    profileVersion: 0,
    isSynced: false,
  }));

  collection.state.subscribe((collectionState) => {
    const previous = state.getState();
    const entry = collectionState.entries.get(PROFILE_ID);
    const profile = replaceEqualDeep(previous.profile, entry?.record ?? null);
    state.setState({
      profile,
      status: getProfileStatus(collectionState),
      profileVersion: previous.profileVersion + (profile === previous.profile ? 0 : 1),
      isSynced: entry?.status === 'synced',
    });
  });

  return { state, saveProfile: collection.saveRecord };
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

function getProfileStatus(state: CollectionState<HairProfile>): ProfileStatus {
  if (state.records.length > 0) return 'ready';
  if (state.isLoaded) return 'missing';
  return state.fetchError ? 'unavailable' : 'loading';
}

/** A guest's status is `missing`. */
export function useProfile(): ProfileState {
  return useStore(useStores().profile.state);
}
