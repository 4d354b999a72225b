import {REST_FIELDS, REST_PAGING_STYLES, REST_RECORD_TYPES, REST_RESOURCES, splitIntoChunks} from '@trajin/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, ListRow, Section, SectionHeading, SelectField, Text} from '../../../components/index.ts';
import {bindSetting, type ErpForm} from './formValues.ts';
import {SettingField} from './SettingField.tsx';

const RESPONSE_SETTINGS = ['listPath', 'recordPath', 'changedSinceParameter', 'referenceParameter'] as const;
const PAGING_SETTINGS = ['pageParameter', 'pageSizeParameter', 'pageSize', 'nextCursorPath'] as const;

export function MappingFields({form}: {form: ErpForm}): ReactNode {
  const {t} = useTranslation('erp');
  return (
    <>
      <SectionHeading icon="swap-horizontal" title={t('rest.heading')} />
      <MappingGroup
        form={form}
        title={t('rest.paths')}
        hint={t('rest.pathsHint')}
        fields={REST_RESOURCES.map(resource => ({path: `mapping.paths.${resource}`, label: t(`entities.${resource}`)}))}
      />
      <MappingGroup
        form={form}
        title={t('rest.responses')}
        hint={t('rest.responsesHint')}
        fields={RESPONSE_SETTINGS.map(name => ({path: `mapping.${name}`, label: t(`rest.${name}`)}))}
      />
      <MappingGroup
        form={form}
        title={t('rest.paging')}
        hint={t('rest.pagingHint')}
        fields={PAGING_SETTINGS.map(name => ({path: `mapping.${name}`, label: t(`rest.${name}`)}))}>
        <SelectField
          label={t('rest.pagingStyle')}
          options={REST_PAGING_STYLES.map(value => ({value, label: t(`rest.pagingStyles.${value}`)}))}
          {...bindSetting(form, 'mapping.pagingStyle')}
        />
      </MappingGroup>
      {REST_RECORD_TYPES.map(type => (
        <MappingGroup
          key={type}
          form={form}
          title={t(`rest.recordTypes.${type}`)}
          hint={t('rest.fieldsHint')}
          fields={REST_FIELDS[type].map(field => ({
            path: `mapping.fields.${type}.${field}`,
            label: t(`fields.${field}`),
          }))}
        />
      ))}
    </>
  );
}

interface MappingGroupProps extends PropsWithChildren {
  form: ErpForm;
  title: string;
  hint: string;
  fields: {path: string; label: string}[];
}

/** Opens by itself when one of its fields is invalid, and stays open while that field is being corrected. */
function MappingGroup({form, title, hint, fields, children}: MappingGroupProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && fields.some(({path}) => bindSetting(form, path).error)) {
    setOpen(true);
  }
  return (
    <>
      <ListRow
        title={title}
        icon={isOpen ? 'chevron-down' : 'chevron-right'}
        isSelected={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Section>
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
          {children}
          {splitIntoChunks(fields, 2).map(pair => (
            <Columns key={pair[0].path}>
              {pair.map(field => (
                <SettingField key={field.path} form={form} {...field} />
              ))}
            </Columns>
          ))}
        </Section>
      )}
    </>
  );
}
