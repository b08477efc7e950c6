import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SheetLayout } from '@/components/sheet/sheet-layout';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isSameModel, type ModelRef } from '@/domain/model';
import { sizes, spacing } from '@/theme/tokens';

import { CAPABILITY_LABELS } from './capability-labels';
import {
  type ChatModel,
  groupByProvider,
  hasCapabilities,
  isOnDevice,
  type ModelCapability,
  searchModels,
} from './chat-model';
import { ModelRow } from './ModelRow';

const MIN_MODEL_COUNT_FOR_SEARCH = 4;
/** A shorter list fits on a phone's screen, where filter chips would only add noise. */
const MIN_MODEL_COUNT_FOR_FILTERS = 9;

export interface ModelPickerOptions {
  selectedModelRef?: ModelRef | null;
  title?: string;
  subtitle?: string;
  /** Only models with all of these are listed. */
  requiredCapabilities?: ModelCapability[];
}

interface ModelPickerViewProps extends ModelPickerOptions {
  models: ChatModel[];
  isOnline: boolean;
  onSelect: (model: ChatModel) => void;
  onGetMoreModels: () => void;
}

function describeMissingModels(requiredCapabilities: ModelCapability[]): string {
  if (requiredCapabilities.includes('imageGeneration')) {
    return 'None of your site’s models can make images. Add a provider that can in AI Engine’s settings.';
  }
  if (requiredCapabilities.includes('vision')) {
    return 'None of these models can read photos yet. Download one that can.';
  }
  return 'No model is on this device yet. Download one to chat without a connection.';
}

export function ModelPickerView(props: ModelPickerViewProps): ReactNode {
  const { title = 'Choose a model', requiredCapabilities = [], selectedModelRef = null } = props;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ModelCapability | null>(null);
  // The sheet fits its content, and would otherwise move under the finger while the list narrows.
  const [minListHeight, setMinListHeight] = useState(0);

  const models = props.models.filter((model) => hasCapabilities(model, requiredCapabilities));
  const filters = [...new Set(models.flatMap((model) => model.capabilities))].filter(
    (capability) => !models.every((model) => hasCapabilities(model, [capability])),
  );
  const matches = searchModels(models, query).filter(
    (model) => filter === null || hasCapabilities(model, [filter]),
  );
  // With no connection, the only usable models come first.
  const usableFirst = props.isOnline ? [] : matches.filter(isOnDevice);
  const groups = groupByProvider([...new Set([...usableFirst, ...matches])]);

  const searchControls = (
    <View style={styles.searchControls}>
      <SearchField onChangeText={setQuery} placeholder="Search models" value={query} />
      {models.length >= MIN_MODEL_COUNT_FOR_FILTERS && (
        <ScrollView
          contentContainerStyle={styles.filters}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {filters.map((capability) => (
            <Chip
              {...CAPABILITY_LABELS[capability]}
              isSelected={capability === filter}
              key={capability}
              onPress={() => setFilter(capability === filter ? null : capability)}
              role="switch"
            />
          ))}
        </ScrollView>
      )}
    </View>
  );

  return (
    <SheetLayout
      header={models.length >= MIN_MODEL_COUNT_FOR_SEARCH && searchControls}
      subtitle={props.subtitle}
      title={title}
    >
      <View
        onLayout={(event) => setMinListHeight(event.nativeEvent.layout.height)}
        style={[styles.list, (query !== '' || filter !== null) && { minHeight: minListHeight }]}
      >
        {groups.map((group) => (
          <View aria-label={group.provider} key={group.provider} role="radiogroup">
            <Text color="textSecondary" role="heading" variant="captionStrong">
              {group.provider}
            </Text>
            {group.models.map((model) => (
              <ModelRow
                isOffline={!props.isOnline && !isOnDevice(model)}
                isSelected={isSameModel(model.modelRef, selectedModelRef)}
                key={model.modelRef.id}
                model={model}
                onPress={() => props.onSelect(model)}
              />
            ))}
          </View>
        ))}
        {matches.length === 0 && (
          <Text color="textSecondary">
            {models.length === 0
              ? describeMissingModels(requiredCapabilities)
              : 'No model matches. Try another name or provider.'}
          </Text>
        )}
        {!requiredCapabilities.includes('imageGeneration') && (
          <Touchable onPress={props.onGetMoreModels} style={styles.link}>
            <Icon color="accent" icon={Download} size={18} />
            <Text color="accent" variant="rowStrong">
              {models.length === 0 ? 'Get a model' : 'Get more models'}
            </Text>
          </Touchable>
        )}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  searchControls: { gap: spacing.xs },
  filters: { gap: spacing.sm },
  list: { gap: spacing.md, paddingTop: spacing.xs },
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
