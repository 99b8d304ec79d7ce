export const account = {
  signIn: {
    title: 'ログイン',
    signedOut: 'ログインしていません',
    reason:
      'ログインすると、投票、スポットの追加、コメント、お気に入りが使えます。',
    email: 'メールアドレス',
    emailHint:
      '確認コードをお送りします。パスワードは不要です。アドレスは公開されません。',
    badEmail: 'メールアドレスを正しく入力してください',
    sendCode: '確認コードを送信',
    agreement:
      '初めての方はアカウントが作成されます。ログインすると、以下に同意したものとみなされます。',
    codeSent: '{{email}} に確認コードを送信しました。有効期限は10分です。',
    code: '確認コード（8桁）',
    badCode: 'メールに記載の8桁の数字を入力してください',
    resend: 'コードを再送信',
    resent: '確認コードを再送信しました',
    changeEmail: 'アドレスを変更',
  },
  account: {
    displayName: '表示名',
    chooseName: '表示名の設定',
    changeName: '表示名を変更',
    nameHint: 'コメントに表示されます。投票やスポットには表示されません。',
    needsName: '表示名を入力してください',
    later: 'あとで',
    myPosts: '投稿したスポット',
    noPosts: '投稿はまだありません',
    noPostsBody: 'マップから追加したスポットがここに表示されます。',
    signOut: 'ログアウト',
    delete: 'アカウントを削除',
    deleting: '削除しています…',
    deleteTitle: 'アカウントを削除しますか？',
    deleteBody:
      'メールアドレス、プロフィール、投票、お気に入りが削除されます。元には戻せません。\n\n投稿したスポット、コメント、修正提案、報告は「退会したユーザー」のものとして残ります。残したくないコメントは、先に削除してください。',
    deleteForGood: '完全に削除する',
    deleted: 'アカウントを削除しました',
  },
  settings: {
    language: '言語 / Language',
    languages: {device: '端末の設定', ja: '日本語', en: 'English'},
    analytics: '利用状況データを送信',
    analyticsHint: '使われた機能のみ。位置や個人の情報は含みません。',
    rate: 'アプリを評価する',
    blocked: 'ブロック中のユーザー',
    noneBlocked: 'ブロック中のユーザーはいません',
    noneBlockedBody:
      'コメントのメニューからブロックすると、その人のコメントが表示されなくなります。',
    unblock: '解除',
    version: 'バージョン {{version}}',
  },
};
