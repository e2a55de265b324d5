import type {Category} from '@hayamimi/core';

export interface Product {
  /** Sellers' ways of naming it. The last is in English. */
  names: readonly string[];
  category: Category;
  /** In good condition. */
  priceJpy: number;
  /** A Fluent Emoji icon. */
  picture: string;
}

const product = (category: Category, priceJpy: number, picture: string, ...names: string[]) => ({
  names,
  category,
  priceJpy,
  picture,
});

// prettier-ignore
export const PRODUCTS: readonly Product[] = [
  product('camera', 38_000, 'camera', 'ニコン F3 HP フィルムカメラ ボディ', 'ニコン F3 アイレベル 50mm F1.4付き', 'Nikon F3 film camera body'),
  product('camera', 340_000, 'camera', 'ライカ Leica M6 ブラック 0.72', 'Leica M6 TTL シルバー レンジファインダー', 'Leica M6 rangefinder camera'),
  product('camera', 21_000, 'camera-with-flash', 'オリンパス μ-II コンパクトカメラ', 'OLYMPUS ミュー2 フィルムカメラ', 'Olympus mju II compact camera'),
  product('camera', 16_000, 'video-camera', 'ソニー ハンディカム HDR-CX470', 'SONY Handycam ビデオカメラ 充電器付き', 'Sony Handycam video camera'),
  product('games', 27_000, 'video-game', 'Nintendo Switch 有機ELモデル 本体', 'ニンテンドースイッチ Switch 本体 ネオン', 'Nintendo Switch OLED console'),
  product('games', 52_000, 'video-game', 'PS5 本体 ディスクドライブ搭載 CFI-2000A', 'ＰＳ５　本体 コントローラー2個付き', 'PS5 console with two controllers'),
  product('games', 14_000, 'joystick', 'HORI アーケードスティック リアルアーケードPro', 'ホリ アケコン 静音レバー', 'Hori arcade fight stick'),
  product('trading_cards', 9800, 'flower-playing-cards', 'ポケモンカード 旧裏 リザードン', 'ポケモンカード 旧裏 まとめ売り 40枚', 'Pokemon card Base Set holo'),
  product('toys', 4200, 'robot', 'MG 1/100 RX-78-2 ガンダム Ver.3.0', 'ガンプラ RG RX-78-2 ガンダム 未組立', 'Gundam RX-78-2 model kit'),
  product('toys', 12_000, 'teddy-bear', 'シュタイフ テディベア 1906 レプリカ', 'Steiff テディベア 限定 ぬいぐるみ', 'Steiff teddy bear, limited edition'),
  product('toys', 8600, 'locomotive', 'KATO Nゲージ D51 蒸気機関車', '鉄道模型 Nゲージ C62 KATO', 'Kato N scale steam locomotive'),
  product('audio', 24_000, 'headphone', 'ソニー WH-1000XM5 ワイヤレスヘッドホン', 'SONY WH-1000XM5 ノイズキャンセリング', 'Sony WH-1000XM5 headphones'),
  product('audio', 13_000, 'radio', 'ソニー スカイセンサー ICF-5900 ラジオ', '昭和レトロ ナショナル クーガ BCLラジオ', 'Vintage Sony shortwave radio'),
  product('audio', 36_000, 'studio-microphone', 'SHURE SM7B ダイナミックマイク', 'シュア SM7B 配信用マイク', 'Shure SM7B microphone'),
  product('electronics', 98_000, 'mobile-phone', 'iPhone 15 Pro 256GB SIMフリー', 'iPhone 15 Pro Max 256GB チタニウム', 'iPhone 15 Pro 128GB unlocked'),
  product('electronics', 92_000, 'laptop', 'MacBook Air M2 13インチ 16GB', 'MacBookAir M2 ミッドナイト 512GB', 'MacBook Air M2, US keyboard'),
  product('electronics', 22_000, 'keyboard', 'HHKB Professional HYBRID Type-S 墨', 'HHKB 英語配列 静電容量キーボード', 'HHKB Professional keyboard'),
  product('watches', 46_000, 'watch', 'セイコー SKX007 ダイバー 自動巻き 腕時計', 'SEIKO セイコー アルピニスト SARB017', 'Seiko SKX007 automatic watch'),
  product('watches', 19_000, 'ring', 'ティファニー シルバー リング 11号', 'K18 ダイヤモンド リング 0.1ct', 'Tiffany silver ring'),
  product('fashion', 68_000, 'handbag', 'ルイ・ヴィトン アルマ ハンドバッグ', 'ルイヴィトン スピーディ25 モノグラム', 'Louis Vuitton Alma handbag'),
  product('fashion', 17_000, 'running-shoe', 'ニューバランス 990v6 27cm スニーカー', 'New Balance M990 グレー 26.5cm', 'New Balance 990v6 sneakers'),
  product('fashion', 15_000, 'jeans', 'リーバイス 501 USA製 W32 デニム', "Levi's 501 赤耳 ヴィンテージ", "Levi's 501 jeans, made in USA"),
  product('instruments', 74_000, 'guitar', 'フェンダー ストラトキャスター 日本製 ギター', 'Fender Japan ST62 エレキギター', 'Fender Japan Stratocaster guitar'),
  product('instruments', 88_000, 'saxophone', 'ヤマハ アルトサックス YAS-480', 'YAMAHA YAS-62 サックス ケース付き', 'Yamaha alto saxophone'),
  product('sports', 26_000, 'tent', 'スノーピーク アメニティドームM テント', 'snow peak テント グランドシート付き', 'Snow Peak Amenity Dome tent'),
  product('sports', 165_000, 'bicycle', 'ブロンプトン M6R 折りたたみ自転車', 'BROMPTON C Line 自転車 6速', 'Brompton folding bicycle'),
  product('home', 11_000, 'teapot', '南部鉄器 カラーポット 急須 ピンク', 'ル・クルーゼ ティーポット 赤', 'Nambu cast iron teapot'),
  product('home', 58_000, 'chair', 'カール・ハンセン Yチェア CH24 オーク', '天童木工 ダイニングチェア 椅子', 'Wishbone chair CH24, oak'),
  product('books', 7400, 'books', 'スラムダンク 完全版 全24巻 セット', 'AKIRA 全6巻 漫画 セット', 'Akira manga, complete set'),
  product('music', 5200, 'optical-disk', 'シティポップ 名盤 CD 10枚セット', 'ゲーム サウンドトラック CD 廃盤', 'City pop CD collection'),
  product('tools', 15_500, 'toolbox', 'マキタ インパクトドライバー TD173D', 'KTC 工具セット ツールボックス付き', 'Makita impact driver kit'),
  product('antiques', 32_000, 'amphora', '備前焼 花瓶 壺 共箱', '古伊万里 染付 壺 江戸後期', 'Bizen ware vase with box'),
];

export const UNKNOWN_PRODUCT: Product = product('other', 6000, 'package');
