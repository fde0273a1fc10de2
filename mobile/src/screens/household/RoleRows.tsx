import { childFlagRefusal, may } from '@family-calendar/shared/access';
import type { Row } from '@family-calendar/shared/model';
import { useState, type ReactElement } from 'react';
import { ItemRow, RowGroup, SegmentsRow, ToggleRow } from '../../components';
import { useHousehold } from '../../hooks';
import { isOnlyOrganiser } from './memberQuestions';
import { ROLE_WORDS } from './roleWords';

type Role = Row<'member'>['role'];

const ADULT_ROLES = (['organiser', 'adult'] as const).map((value) => ({
  value,
  label: ROLE_WORDS[value].name,
}));

interface Props {
  member: Row<'member'>;
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleRows({ member, value, onChange }: Props): ReactElement {
  const view = useHousehold();
  const [refusal, setRefusal] = useState<string>();
  const { name, meaning } = ROLE_WORDS[value];
  const mayChange = may(view.me.role, 'changeRoles');
  const flag = (
    <ToggleRow
      label="Child"
      subtitle={value === 'child' ? meaning : undefined}
      value={value === 'child'}
      error={refusal}
      onChange={() => setRefusal(childFlagRefusal(member))}
    />
  );
  if (mayChange && value === 'child') return <RowGroup>{flag}</RowGroup>;
  const isFixed = !mayChange || isOnlyOrganiser(view, member);
  return (
    <RowGroup>
      {isFixed ? (
        <ItemRow title="Role" subtitle={meaning} value={name} />
      ) : (
        <SegmentsRow<Role>
          label="Role"
          options={ADULT_ROLES}
          subtitle={meaning}
          value={value}
          onChange={onChange}
        />
      )}
      {mayChange && flag}
    </RowGroup>
  );
}
