import type { QueryClient } from '@tanstack/react-query';

import { type Database, openDatabase } from '@/db/database';
import { startSearchIndexing } from '@/db/search-index';
import { createGenerationManager } from '@/generation/create-generation-manager';
import type { GenerationManager } from '@/generation/generation-manager';
import { createModelLibrary, type ModelLibrary } from '@/inference/model-library';
import { createPreferencesStore, type PreferencesStore } from '@/preferences/preferences-store';
import { createSiteRegistry, type SiteRegistry } from '@/site/site-registry';

import type { AppServices } from './app-services';
import { createQueryClient } from './query-client';

/** The long-lived objects of one launch. They outlive every screen. */
export interface Runtime {
  services: AppServices;
  database: Database;
  queryClient: QueryClient;
  sites: SiteRegistry;
  preferences: PreferencesStore;
  modelLibrary: ModelLibrary;
  generation: GenerationManager;
}

/** Opens the database and recovers what the previous launch left unfinished. Makes no request. */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  const database = await openDatabase(await services.openSqlDriver());
  const sites = await createSiteRegistry({ ...services, database });
  const [preferences, modelLibrary, generation] = await Promise.all([
    createPreferencesStore({ ...services, sites }),
    createModelLibrary({ ...services, database }),
    createGenerationManager({
      ...services,
      database,
      callSite: sites.callSite,
      localReplySource: services.localModels.runner,
    }),
  ]);
  startSearchIndexing(database);
  const queryClient = createQueryClient(database);
  return { services, database, queryClient, sites, preferences, modelLibrary, generation };
}
