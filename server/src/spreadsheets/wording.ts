import {MAX_CONDITIONS, MAX_IMPORT_ROWS, truncate, type Language} from '@hayamimi/core';

const quoted = (value: string) => `“${truncate(value, 40)}”`;
const bracketed = (value: string) => `「${truncate(value, 40)}」`;
const rowLimit = MAX_IMPORT_ROWS.toLocaleString('en');
const conditionLimit = MAX_CONDITIONS.toLocaleString('en');

const en = {
  workbook: 'This is a workbook (.xlsx, .xls or .ods). Save it as CSV, then import that file.',
  tooManyRows: `An import can have at most ${rowLimit} rows. Split the file.`,
  tooManyConditions: `An account can have at most ${conditionLimit} conditions. Delete some, or import fewer rows.`,
  noKeywordColumn: 'The header has no “keyword” column.',
  againstStored: 'The row does not fit the rest of the condition that it would update.',
  repeatedColumn: (column: string) => `Two columns both mean “${column}”. Remove one.`,
  misspeltColumn: (name: string, column: string) =>
    `The column ${quoted(name)} looks like a misspelling of “${column}”. Rename or remove it.`,
  brokenQuote: (lastLine: number) =>
    `A quotation mark here is not closed at the end of its cell, so nothing up to line ${lastLine} could be read. Write a quotation mark inside a cell as "".`,
  extraCells:
    'The row has more cells than there are columns. Put a value that contains a comma in quotation marks, as in "12,800".',
  ambiguousSeparator:
    'It is unclear whether this is one keyword or two cells. Add a header row, or put the keyword in quotation marks.',
  ambiguousTitle: 'This looks like a title, not a condition. If it is a keyword, add a header row.',
  ambiguousTotal:
    'This looks like a row of totals. If it is a keyword, move it above the last row.',
  ambiguousNumbers:
    'This looks like a column of prices with no keywords. If the numbers are keywords, add the header “keyword” above them.',
  ambiguousPrice: (value: string) =>
    `${quoted(value)} looks like a price, but without a header the second column holds excluded words. Add a header row, such as keyword and max.`,
  roundedNumber: (value: string) =>
    `${quoted(value)} is a long number that the spreadsheet has rounded. Format the cell as text and type it again.`,
  formulaError: (value: string) =>
    `${quoted(value)} is a spreadsheet error. Format the cell as text and type it again.`,
  splitPrice: (value: string) =>
    `It is unclear whether ${quoted(value)} is one price or two cells. Write a price without its comma, or in quotation marks.`,
  lossyText: (value: string, original: string) =>
    `${quoted(value)} looks like ${quoted(original)} with characters lost when the file was saved. Type them again, and save as “CSV UTF-8”.`,
  unknownValue: (kind: string, value: string, valid: string[]) =>
    `Unknown ${kind} ${quoted(value)}. Valid values: ${valid.join(', ')}.`,
  inCell: (column: string, value: string, cause: string) => `${column} ${quoted(value)}: ${cause}`,
  kinds: {
    conditions: 'item condition',
    category: 'category',
    marketplaces: 'marketplace',
    active: 'active value',
    auctionEndAlert: 'auction_alert value',
  },
};
export type ImportWording = typeof en;

const ja: ImportWording = {
  workbook: 'ブック形式（.xlsx、.xls、.ods）は読み込めません。CSVとして保存し直してください。',
  tooManyRows: `一度に取り込めるのは${rowLimit}行までです。ファイルを分けてください。`,
  tooManyConditions: `条件は1アカウント${conditionLimit}件までです。条件を削除するか、行を減らしてください。`,
  noKeywordColumn: '見出し行に「keyword」列がありません。',
  againstStored: '更新先の条件に保存されている値と矛盾します。',
  repeatedColumn: column => `「${column}」にあたる列が2つあります。片方を削除してください。`,
  misspeltColumn: (name, column) =>
    `列${bracketed(name)}は「${column}」の書き間違いのようです。名前を直すか、列を削除してください。`,
  brokenQuote: lastLine =>
    `引用符がセルの終わりで閉じられていないため、${lastLine}行目まで読み込めませんでした。セル内の引用符は "" と書いてください。`,
  extraCells:
    'セルの数が列の数を超えています。カンマを含む値は "12,800" のように引用符で囲んでください。',
  ambiguousSeparator:
    '1つのキーワードか2つのセルか判断できません。見出し行を付けるか、キーワードを引用符で囲んでください。',
  ambiguousTitle: '条件ではなく表題のようです。キーワードの場合は見出し行を付けてください。',
  ambiguousTotal: '合計行のようです。キーワードの場合は最終行より上に移動してください。',
  ambiguousNumbers:
    'キーワードのない価格の列のようです。数字がキーワードの場合は、先頭に見出し「keyword」を付けてください。',
  ambiguousPrice: value =>
    `${bracketed(value)}は価格のようですが、見出し行がない場合、2列目は除外ワードです。keyword、max などの見出し行を付けてください。`,
  roundedNumber: value =>
    `${bracketed(value)}は表計算ソフトが丸めた数値です。セルの書式を文字列にして入力し直してください。`,
  formulaError: value =>
    `${bracketed(value)}は表計算ソフトのエラー値です。セルの書式を文字列にして入力し直してください。`,
  splitPrice: value =>
    `${bracketed(value)}が1つの価格か2つのセルか判断できません。価格はカンマを除くか、引用符で囲んでください。`,
  lossyText: (value, original) =>
    `${bracketed(value)}は${bracketed(original)}が保存時に文字化けしたもののようです。入力し直して「CSV UTF-8」で保存してください。`,
  unknownValue: (kind, value, valid) =>
    `${kind}${bracketed(value)}は使えません。使える値：${valid.join('、')}。`,
  inCell: (column, value, cause) => `${column}${bracketed(value)}：${cause}`,
  kinds: {
    conditions: '商品の状態',
    category: 'カテゴリー',
    marketplaces: 'マーケット',
    active: 'activeの値',
    auctionEndAlert: 'auction_alertの値',
  },
};

export const IMPORT_WORDING: Record<Language, ImportWording> = {en, ja};
