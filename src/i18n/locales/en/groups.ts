export const groups = {
  new: 'New group',
  create: 'Create group',
  chooseMembers: 'Choose who to add',
  nameLabel: 'Group name',
  namePlaceholder: 'January sock club',
  nameRequired: 'Give your group a name.',

  info: 'Group info',
  rename: 'Rename group',
  addMembers: 'Add members',
  addCount_one: 'Add {{count}} member',
  addCount_other: 'Add {{count}} members',
  alreadyMember: 'In the group',
  remove: 'Remove',
  removeName: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'They’ll no longer see the group or its messages.',
  leave: 'Leave group',
  leaveMessage: 'You’ll no longer see its messages, even if someone adds you again.',

  changes: {
    group_created: '{{name}} created the group',
    group_renamed: '{{name}} renamed the group to “{{groupName}}”',
    member_added: '{{name}} added {{targetName}}',
    member_removed: '{{name}} removed {{targetName}}',
    member_left: '{{name}} left',
  },
} as const;
