import {defineStrings} from './define';

export const importing = defineStrings(
  {
    import: {
      title: 'Paste or import conditions',
      pasteLabel: 'Paste rows from a spreadsheet',
      pastePlaceholder:
        'Copy cells in Excel or Google Sheets and paste them here,\nor type one keyword on each line.',
      fileLabel: 'Or import a CSV file',
      drop: 'Drop the file here',
      chooseFile: 'Choose file',
      fileLimits: 'Up to 5 MB and 10,000 rows',
      tooLarge: 'An import can be at most 5 MB. Split the file.',
      columns: 'Columns',
      formatHint:
        'Only the keyword is required. With a header row, columns can be in any order. Separate several values in a cell with “|”.',
      template: 'Download template',
      templateRows: [
        'Nikon F3,junk|for parts,5000,40000,like_new|good,camera,A|B|C|D,true',
        'Game Boy Micro,,,12800,,games,A|D,false',
      ],
      preview: 'Preview',
      previewTitle: 'Preview of {{source}}',
      pastedRows: 'pasted rows',
      show: 'Rows to show',
      groups: {
        all: 'All',
        add: 'New',
        update: 'Updated',
        skip: 'Unchanged',
        leftInactive: 'Left inactive',
        refuse: 'Refused',
      },
      lines: 'Rows',
      line: 'Line {{line}}',
      noLines: 'No rows here.',
      keywordExists: 'Keyword already used',
      instead: {add: 'Add as new instead', update: 'Update instead'},
      allInstead: {add: 'Add all as new instead of updating', update: 'Update all that match'},
      nothingSavedYet: 'Nothing is saved until you import. An import never deletes a condition.',
      empty: 'No rows were found. Go back and check the file.',
      willRefuse_one: '1 row has an error and will not be imported.',
      willRefuse_other: '{{count, number}} rows have errors and will not be imported.',
      wereRefused_one:
        '1 row was not imported. Fix it and import again: rows that are already in are skipped.',
      wereRefused_other:
        '{{count, number}} rows were not imported. Fix them and import again: rows that are already in are skipped.',
      overLimit_one: 'Your plan allows {{limit}} active conditions, so 1 is left inactive.',
      overLimit_other:
        'Your plan allows {{limit}} active conditions, so {{count, number}} are left inactive.',
      duplicateKeywords_one:
        'Line {{list}} adds another condition for a keyword that is already used.',
      duplicateKeywords_other:
        '{{count, number}} rows add another condition for a keyword that is already used: lines {{list}}.',
      noHeader: 'There is no header row, so cells are read in this order: {{list}}.',
      ignoredColumns: 'Unknown columns are ignored: {{list}}.',
      ignoredLines_one: 'Line {{list}} is a title or a repeated header, and is ignored.',
      ignoredLines_other: 'Lines {{list}} are titles or repeated headers, and are ignored.',
      confirm_zero: 'Nothing to import',
      confirm_one: 'Import 1 condition',
      confirm_other: 'Import {{count, number}} conditions',
      done_one: '1 condition imported',
      done_other: '{{count, number}} conditions imported',
    },
  },
  {
    import: {
      title: '条件の貼り付け・取り込み',
      pasteLabel: '表計算ソフトの行を貼り付け',
      pastePlaceholder:
        'ExcelやGoogleスプレッドシートでコピーしたセルを貼り付けるか、\nキーワードを1行に1つずつ入力してください。',
      fileLabel: 'またはCSVファイルを取り込む',
      drop: 'ここにファイルをドロップ',
      chooseFile: 'ファイルを選択',
      fileLimits: '5 MB・10,000行まで',
      tooLarge: '一度に取り込めるのは5 MBまでです。ファイルを分けてください。',
      columns: '列',
      formatHint:
        '必須はキーワードだけです。見出し行があれば列の順序は自由です。1つのセルに複数の値を入れるときは「|」で区切ります。',
      template: 'テンプレートをダウンロード',
      templateRows: [
        'ニコン F3,ジャンク|部品取り,5000,40000,like_new|good,camera,A|B|C|D,true',
        'ゲームボーイミクロ,,,12800,,games,A|D,false',
      ],
      preview: 'プレビュー',
      previewTitle: '{{source}}のプレビュー',
      pastedRows: '貼り付けた行',
      show: '表示する行',
      groups: {
        all: 'すべて',
        add: '新規',
        update: '更新',
        skip: '変更なし',
        leftInactive: '上限のため停止',
        refuse: 'エラー',
      },
      lines: '行',
      line: '{{line}}行目',
      noLines: '該当する行はありません。',
      keywordExists: '同じキーワードあり',
      instead: {add: '新規として追加', update: '既存の条件を更新'},
      allInstead: {add: '更新せず、すべて新規として追加', update: '一致する条件をすべて更新'},
      nothingSavedYet: '取り込むまで保存されません。取り込みで条件が削除されることはありません。',
      empty: '行が見つかりませんでした。戻ってファイルを確認してください。',
      willRefuse_other: '{{count, number}}行はエラーがあるため取り込まれません。',
      wereRefused_other:
        '{{count, number}}行は取り込めませんでした。修正して取り込み直せば、取り込み済みの行はスキップされます。',
      overLimit_other:
        '有効にできる条件は{{limit}}件までのため、{{count, number}}件は停止中になります。',
      duplicateKeywords_other:
        '{{count, number}}行は、すでにあるキーワードの別の条件として追加されます（{{list}}行目）。',
      noHeader: '見出し行がないため、次の順で読み込みます：{{list}}。',
      ignoredColumns: '不明な列は無視します：{{list}}。',
      ignoredLines_other: '{{list}}行目は表題か見出しの繰り返しのため、無視します。',
      confirm_zero: '取り込む行がありません',
      confirm_other: '{{count, number}}件の条件を取り込む',
      done_other: '{{count, number}}件の条件を取り込みました',
    },
  },
);
