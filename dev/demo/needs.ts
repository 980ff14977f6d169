// Every case and patient here is made up.

type Case = [
  poster: number,
  category: string,
  governorate: string,
  thousands: number,
  title: string,
  description: string,
];

// prettier-ignore
export const cases: Case[] = [
  [0, 'medical', 'BG', 450, 'نظارات طبية لثلاثين تلميذاً', 'أظهر الفحص المدرسي أن ثلاثين تلميذاً لا يرون السبورة. يغطي المبلغ الفحص الكامل والنظارات.'],
  [2, 'food', 'NI', 600, 'Flour and oil for a village bakery', 'The bakery gives bread to forty households every morning. This keeps its oven going for two months.'],
  [1, 'other', 'SU', 900, 'مەکینەی دروومان بۆ دایکێک', 'دایکی سێ منداڵ دەیەوێت لە ماڵەوە کار بکات. پارەکە بۆ مەکینەیەک و قوماشی سەرەتایە.'],
  [3, 'housing', 'BA', 1200, 'خزان ماء ومضخة لبيت في أبي الخصيب', 'تشتري العائلة الماء بالعبوات منذ تلف الخزان. يغطي المبلغ خزاناً جديداً ومضخة وأجور التركيب.'],
  [2, 'education', 'AN', 1500, 'A school bus for the spring term', 'Eighteen girls stopped going to school when their ride ended. This pays a driver until the exams.'],
  [0, 'orphans', 'NA', 2400, 'كفالة أربعة أيتام لستة أشهر', 'يعيش الإخوة الأربعة مع جدتهم. تغطي الكفالة الطعام والملابس ولوازم المدرسة.'],
  [1, 'displaced', 'DA', 3000, 'نەوتی زستان بۆ بیست خێزانی ئاوارە', 'شەوانی کەمپەکە زۆر ساردن. هەر خێزانێک بەرمیلێک نەوت وەردەگرێت.'],
  [2, 'medical', 'KI', 1800, 'Hearing aids for twin brothers', 'The twins are six and start school in the autumn. A pair of aids each, with fitting, lets them join an ordinary class.'],
  [0, 'emergency', 'MA', 2000, 'أفرشة ومؤن لعوائل غمرت السيول بيوتها', 'دخل الماء اثني عشر بيتاً ليلاً. نحتاج إلى أفرشة وبطانيات ومؤونة أسبوعين.'],
  [3, 'food', 'DQ', 750, 'حليب أطفال لثلاثة أشهر', 'توأم رضيع يحتاج إلى حليب خاص لا تقدر العائلة على ثمنه.'],
  [1, 'education', 'AR', 1100, 'جانتا و پێداویستی بۆ پەنجا قوتابی', 'قوتابییانی گوندەکە بێ دەفتەر و جانتان. بۆ هەر یەکەیان پێداویستیی ساڵێک دەکڕین.'],
  [2, 'housing', 'SD', 3500, 'Doors and windows for a returning family', 'The walls are sound, but the house has stood open for years. With doors and glass, seven people can move back in.'],
  [0, 'medical', 'KA', 2800, 'أدوية غسيل الكلى لمعلم متقاعد', 'يحتاج إلى أدوية شهرية لا يكفي راتبه لنصفها. يغطي المبلغ ستة أشهر.'],
  [1, 'orphans', 'SU', 1300, 'جلی زستانە بۆ خانەی منداڵان', 'بیست و شەش منداڵ پێویستیان بە چاکەت و پێڵاوی زستانەیە.'],
  [2, 'displaced', 'DI', 2200, 'New tent covers before the rain', 'Eleven tents have torn roofs. Each family gets a heavy cover and a floor sheet.'],
  [3, 'other', 'MU', 1600, 'عربة خضار تعيل أسرة', 'فقد الأب عمله بعد إصابة. تكفيه عربة وبضاعة أول أسبوع ليبدأ من جديد.'],
  [0, 'education', 'WA', 950, 'أجور نقل لطالبة تمريض', 'بقيت لها سنة واحدة، والكلية تبعد ساعتين. يغطي المبلغ النقل والكتب.'],
  [1, 'emergency', 'KI', 4000, 'ماڵێکی سووتاو پێویستی بە کەلوپەلە', 'ئاگرەکە هەموو شتێکی برد، بەڵام کەس بریندار نەبوو. پێویستیان بە نوێن و کەلوپەلی چێشتخانەیە.'],
  [2, 'orphans', 'BB', 1400, 'Beds for a children’s home', 'Nine children sleep on mats. A local carpenter will build the beds at cost.'],
  [0, 'food', 'QA', 2500, 'خمسون سلة غذائية لعوائل الأرياف', 'في كل سلة رز وطحين وزيت وعدس وشاي تكفي عائلة شهراً.'],
  [1, 'medical', 'DA', 700, 'کورسیی چەرخدار بۆ گەنجێک', 'کورسییەکەی شکاوە و دوو مانگە نەچووەتە پەیمانگا.'],
  [3, 'displaced', 'BA', 1800, 'إيجار ستة أشهر لعائلة تركت الأهوار', 'جفّت أرضهم فانتقلوا إلى المدينة. يمنحهم الإيجار وقتاً ليجد الأب عملاً.'],
  [2, 'emergency', 'NI', 1250, 'Clean water after a burst main', 'A tanker will visit sixty homes each day until the pipe is mended.'],
  [1, 'housing', 'AR', 2600, 'چاککردنەوەی سەربانی ماڵی پیرەژنێک', 'سەربانەکە لە هەر بارانێکدا دڵۆپە دەکات. پارەکە بۆ کەرەستە و کرێی وەستایە.'],
  [2, 'education', 'NI', 2000, 'Desks for a reopened school in Mosul', 'Two classrooms are ready, but the children sit on the floor. Forty desks will seat all of them.'],
  [1, 'food', 'SU', 1500, 'سەبەتەی خۆراک بۆ سی خێزان', 'هەر سەبەتەیەک برنج و ئارد و ڕۆن و نیسکی مانگێکی تێدایە.'],
  [0, 'housing', 'BG', 3200, 'سقف يقي عائلة من مطر الشتاء', 'تسكن أرملة وخمسة أطفال غرفتين سقفهما من الصفيح. يغطي المبلغ سقفاً معزولاً وأجور العمل.'],
  [0, 'medical', 'BG', 6000, 'عملية قلب لطفلة في السابعة', 'وُلدت بثقب في القلب، ويوصي الأطباء بإجراء العملية خلال شهرين.\n\nيغطي المبلغ العملية وخمسة أيام في المستشفى وأدوية ما بعدها، ويُدفع إلى المستشفى مباشرة.'],
];

// prettier-ignore
export const casesInReview: Case[] = [
  [0, 'other', 'BG', 5000, 'مساعدة عائلة محتاجة', 'عائلة تحتاج إلى مساعدة عاجلة.'],
  [2, 'medical', 'NI', 850, 'A year of insulin for a schoolboy', 'The clinic’s supply runs out most months. This buys a year of insulin and test strips.'],
  [1, 'education', 'AR', 600, 'کتێبخانەیەکی بچووک بۆ قوتابخانەی گوند', 'دوو ڕەفە و دووسەد کتێبی منداڵان.'],
];

// prettier-ignore
export const requests = ([
  [0, 'O-', 3, 'critical', 1, 'BG', 'أم بعد الولادة', 'مدينة الطب'],
  [1, 'A+', 2, 'critical', 1, 'AR', 'کوڕێکی ٩ ساڵان', 'نەخۆشخانەی ڕزگاری'],
  [2, 'B+', 4, 'high', 2, 'NI', 'Man, 54', 'Al-Salam Hospital'],
  [0, 'O+', 2, 'high', 3, 'BG', 'طفلة ثلاسيميا', 'مستشفى الكرامة'],
  [3, 'AB+', 1, 'high', -1, 'BA', 'أبو حسن', 'مستشفى البصرة العام'],
  [1, 'A-', 2, 'high', 4, 'SU', 'ژنێکی ٣٢ ساڵان', 'نەخۆشخانەی هیوا'],
  [2, 'AB-', 2, 'normal', 6, 'KI', 'Woman, 61', 'Azadi Hospital'],
  [0, 'B-', 3, 'normal', 7, 'NA', 'شاب، ٢٤ سنة', 'مدينة الصدر الطبية'],
  [1, 'O+', 2, 'normal', 8, 'DA', 'کچێکی ١٢ ساڵان', 'نەخۆشخانەی ئازادی'],
  [2, 'A+', 1, 'normal', 9, 'AN', 'Boy, 5', 'Ramadi Teaching Hospital'],
  [0, 'A+', 1, 'normal', 2, 'KA', 'طفل ثلاسيميا', 'مستشفى كربلاء للأطفال'],
  [3, 'O-', 2, 'critical', 0, 'BA', 'مصاب بحادث سير', 'مستشفى الموانئ'],
] as const).map(([poster, blood_type, units_needed, urgency, inDays, place, patient_label, hospital]) => ({
  poster, inDays, content: { blood_type, units_needed, urgency, patient_label, hospital, governorate_code: `IQ-${place}` },
}));
