/** Given names that are frequent in the US and are not ordinary words. */
export const GIVEN_NAMES = `
  aaliyah aarav aaron abby abdi abdirahman abdul abdullah abel abena abhishek abigail abimbola
  abraham ada adaeze adam adan addison adebayo adela adele adeline aditi aditya adnan adolfo
  adrian adriana adrienne agnes agustin ahmad ahmed ahmet aida aidan aiden aiko aileen aimee
  ainsley aisha ajay akash akeem akira akua alaina alan alana albert alberta alberto aldo alec
  alejandra alejandro aleksandr alessandra alessandro alex alexa alexander alexandra alexei alexis
  alfonso alfred alfredo ali alice alicia alina alisha alison aliyah allan allen allison alma
  alondra alonzo althea alvaro alvin alyson alyssa amal amalia amanda amani amara amari ambrose
  amelia amina amir amira amit amos amparo amy ana anabel anand ananya anastasia anders andre
  andrea andres andrew andy angela angelica angelina angelique angelo angie angus anika anil anita
  aniyah anjali ankit ann anna annabelle anne anneliese annette annie annika annmarie anthony
  antoine antoinette anton antonia antonio anya aparna araceli archie ari aria ariana arianna
  ariel arjun arlene armando armen arnav arnold arthur arturo arun arvind asha asher ashlee ashley
  ashok ashton asma astrid athena aubrey audrey augustine augusto aurelia aurelio aurora austin
  ava avery avi axel ayaan ayana ayesha ayumi aziz babatunde bailey barbara barrington barry
  bartholomew basil beatrice beatrix beatriz beau becky belinda bella ben benedict benito benjamin
  bennie bernadette bernard bernardo bernice bertha bertram beth bethanie bethany betsy bettina
  betty beulah beverly bianca bilal billy birgit bjorn blaine blair blake blanca blanche bobby
  bogdan bonnie boris brad braden bradley brady brandi brandon brandy brayden brenda brendan
  brennan brent bret brett brian briana brianna brianne bridget brigid britney brittany brittney
  brody bronwyn brooke brooklynn bruce bruno bryan bryce bryson burton byron caden caitlin caitlyn
  caleb callie callum calvin cameron camila camille candace candice cara carina carissa carl carla
  carlene carlo carlos carlton carly carmela carmen carmine carole carolina caroline caroll
  carolyn carrie carson carter casey casimir cassandra cassidy cassie catherine cathleen cathy
  cecil cecile cecilia cedric celeste celia celine cesar chad chaim chandra chanel chantal
  charlene charles charlie charlotte charmaine chasity chaya chelsea chen cherie cheryl chester
  chiara chidi chinedu chioma chloe chris christa christie christina christine christopher christy
  ciara cierra cindy claire clara clarence clarissa claude claudette claudia claudio clayton
  clement clifford clifton clinton clyde cody colby cole colette colin colleen colton concepcion
  connie connor conrad constance consuelo cora corey corinne cornelia cornelius courtney craig
  cristian cristina cristobal curtis cynthia cyrus daisy dalia dalton damian damien damion damon
  dan dana danica daniel daniela danielle danilo danny dante daphne daria darian dario darius
  darla darlene darnell darrell darren darrin darryl darwin daryl dave david davon dawit deandre
  deanna deanne debbie deborah debra declan deepa deepak deidre deirdre delaney delbert delia
  delilah della delores demetrius denis denise dennis denzel deon derek derick derrick deshawn
  desiree desmond destinee devin devon devonte dexter diana diane dianna dianne diego dilip
  dimitri dina dinesh dion divya dmitri dolores domingo dominic dominique donald donna donovan
  dora doreen dorian doris dorothea dorothy doug douglas duane dulce dustin dwayne dwight dylan
  eamon earl earnest ebony eddie edgar edith edmund edna eduard eduardo edward edwin edwina efrain
  efren eileen ekaterina elaine elbert eldon eleanor elena eleni eli eliana elias elif elijah
  elisa elisabeth elise eliza elizabeth ella ellen ellie elliot elliott elmer eloise elsa elsie
  elvira elvis emanuel emeka emery emil emile emilia emiliano emilio emily emma emmanuel emmett
  enid enrique enzo ephraim eric erica erick erik erika erin erma ernest ernestine ernesto erwin
  esme esmeralda esperanza esteban estela estella estelle esther ethan ethel etienne eugene
  eugenia eulalia eunice eva evan evangeline evelyn everett ezekiel ezra fabian fabiola faisal
  farah farid farida fatima fatimah fatuma federico felicia felicity felipe felix ferdinand
  fernanda fernando fidel filip finley finn fiona florence floyd frances francesca francesco
  francine francis francisco francois frankie franklin fred freda freddie frederick frieda gabriel
  gabriela gabriella gabrielle gail ganesh gareth garrett gary gaurav gavin gayle gemma genevieve
  geoffrey george georgina gerald geraldine gerard gerardo gerda gertrude giancarlo gianna gideon
  gilbert gilberto gina giovanna giovanni giselle giulia giuseppe gladys glen glenda glenn gloria
  gonzalo goran gordon graciela grady graham grayson greg gregorio gregory greta gretchen griselda
  guadalupe guillermo gunnar gus gustavo gwen gwendolyn habib hadley hailey hakeem haley halima
  hamid hamza hana hank hannah hans harold harper harriet harry haruto harvey hasan hassan hattie
  hayden hector heidi helen helena helene helga henrietta henrik henry herbert heriberto herman
  hiba hilary hilda hillary hiram hiroshi hoa horace horacio howard hubert hudson hugh hugo
  humberto huong hussein hyun ian ibrahim ida ifeoma ignacio ignatius igor ilana ilse iman imani
  imelda imogen imran indira ines inez ingrid irene irina irma irving isaac isabel isabella
  isabelle isaiah isidro isla ismael ismail itzel ivan ivana jacinta jackie jackson jaclyn jacob
  jacqueline jacques jada jaden jaime jake jalen jamal james jamie jamil jamila janae jane janelle
  janet janice janine janis jared jarrod jasmine jason jasper javier javon jaxon jayden jayla
  jaylen jayson jean jeanette jeanine jeanne jeannie jeff jeffery jeffrey jen jenna jennie
  jennifer jenny jerald jeremiah jeremy jermaine jerome jerrod jerry jesse jessica jessie jesus
  jian jiho jill jillian jim jimena jimmy jing jo joan joann joanna joanne joaquim joaquin jocelyn
  jodi jody joe joel joey johan johann johanna johannes john johnathan johnnie johnny jolene jon
  jonah jonas jonathan jonathon jordan jordyn jorge jose josef josefina joseph josephine josh
  joshua josiah josie josue jovan joyce juan juana juanita judah judith judy jules julia julian
  juliana julianna julianne julie juliet julio julissa julius junko justin justine kaden kai
  kaitlyn kaleb kamal kamala kara kareem karen karim karin karina karl karla karthik kasey
  katarina kate katelyn katharine katherine kathleen kathryn kathy katia katie katrina katya
  kavita kay kaya kayla kaylee keegan keiko keisha keith kellie kelly kelsey kelvin ken kendall
  kendra kenji kenneth kennith kenny kent keon keoni kerri kerry kevin khadija khalid kiana kiara
  kieran kim kimberley kimberly kiran kirk kirsten klaus kofi krishna krista kristen kristi
  kristie kristin kristina kristine kristopher kristy krystal krzysztof kurt kwabena kwame kyle
  kylie kyra lacey ladonna laila lakeisha lakshmi lamar lamont lana landon lara larissa larry lars
  latasha latisha latonya latoya laura lauren laurence laurie lavern laverne lawrence layla lazaro
  leah leandro leanne lee leif leila leilani leland lena lenora leo leon leona leonard leonardo
  leonel leonor leopold leroy lesley leslie lester leticia levi lewis liam lidia lila lilian
  liliana lillian lilly lina linda lindsay lindsey linh lionel lisa liz lizbeth lloyd logan lois
  lola lonnie loren lorena lorenzo loretta lori lorna lorraine lou louis louise lourdes lowell
  luca lucas lucia luciana luciano lucille lucinda lucius lucy luigi luis luisa lukas luke luna
  lupe luther luz lydia lyle lynda lynette lynn lynne mabel mackenzie maddie madeline madelyn
  madison maeve magda magdalena maggie mahesh mahmoud maia makayla malachi malcolm malia malik
  mallory mamadou mandy manish manoj manuel manuela mara marc marcel marcela marcella marcelo
  marcia marco marcos marcus marcy marek margaret margarethe margarita margie margot marguerite
  maria mariah mariam marian mariana marianne maribel maricela marie mariela marilyn marina mario
  marion marisa marisela marisol marissa maritza marjorie marla marlene marlon marquis marsha
  marta martha martin martina marvin mary maryam maryann mateo mathew matias matilda matt matteo
  matthew maura maureen maurice mauricio mavis maximilian maxine maxwell maya mayra mckenna meera
  megan meghan mehmet mei melanie melina melinda melisa melissa melvin melvina mercedes meredith
  merle mia micaela micah michael michaela michel michele michelle miguel mikayla mike mikhail
  mila milagros mildred milo milton mina mindy minerva minh minnie mira miranda mireya miriam
  mitchell mitzi mohamed mohammad mohammed moira moises molly mona monica monique mordechai morgan
  moses moshe muhammad muriel mustafa myles myra myron myrtle nabil nadia nadine nadya nancy naomi
  nasir natalia natalie natalya natasha nate nathan nathaniel naveen neal neha neil nellie nelson
  nestor ngoc ngozi nia niamh nicholas nick nicola nicolas nicole nigel nikhil nikita nikolai
  nikos nils nina nisha nkechi noah noel noelle noemi nolan noor nora norberto noreen norma norman
  octavia octavio odalys ofelia oksana olaf oleg olga oliver olivia omar ophelia orville oscar
  osvaldo otis otto owen pablo padma paige paloma pam pamela paola paolo parisa patrice patricia
  patrick patsy patty paul paula paulette paulina pauline paulo pavel pedro peggy penelope percy
  perla pete peter petra peyton phil philip phillip phoebe phuong phyllis pierre pieter pilar
  piotr piper pooja prakash pranav praveen preeti preston priscilla priya priyanka quentin quincy
  quinn quinton rachael rachel radha rafael rafaela raghav raheem rahul raj rajesh ralph ramesh
  ramiro ramon ramona randall randolph randy rania raquel rashad rashid raul ravi raymond reba
  rebecca rebekah reese reggie regina reginald reid renata rene renee reuben rex reyna reynaldo
  reza rhea rhonda rhys ricardo richard rick ricky rigoberto riley rita rivka robert roberta
  roberto robyn rocco rochelle rocio roderick rodney rodolfo rodrigo rogelio roger rohan rohit
  roland rolando romeo ron ronald ronda ronnie rory rosa rosalia rosalie rosalind rosalyn rosario
  roseann rosemarie rosemary rosie ross rowan roxana roxanne roy ruben rudolph rudy rufus rupert
  russell ruth ruthie ryan ryder sabrina sachin sadia sadie sahar sakura sally salma salman
  salvador salvatore sam samantha samir samira samuel sandeep sandra sanjay santiago santino
  saoirse sara sarah sarita sasha saul savannah sawyer scarlett scott seamus sean sebastian selena
  selma serena sergei sergio seth seung shane shanice shanna shannon shari sharon shaun shauna
  shawn shawna sheila shelby sheldon shelley sheri sherri sherry sheryl shira shirley shreya
  sidney sierra sigrid silas silvia simon simone simran sinead siobhan skylar sneha socorro sofia
  soledad solomon sondra sonia sonya sophia sophie soren spencer stacey stacie stacy stan stanley
  stefan stefanie stefano stella stephan stephanie stephen steve steven stuart sunil sunita suresh
  susan susana susanna susanne susie suzanne suzette sven svetlana sybil sydney sylvester sylvia
  tabitha tadeusz takashi talia tamar tamara tameka tami tamika tammy tania tanya tara tariq taryn
  tasha tasneem tatiana tatyana taylor teagan ted temitope terence teresa teri terrance terrell
  terrence terri terry tess tessa thaddeus thandiwe thanh thea thelma theo theodore theresa
  therese thomas thuy tiago tiana tiffany tim timothy tina tobias toby todd tom tomas tomasz tommy
  toni tony tonya tori tracey traci tracy trang travis trent trevor tricia trina trinh trisha
  tristan troy trudy tuan tyler tyra tyree tyrell tyrone tyson ulysses uma uriel ursula usha usman
  valentin valentina valeria valerie vance vanessa varun veda velma vera verna vernon veronica
  vicente vicki vickie vicky victor victoria vijay vikram viktor vilma vince vincent vincenzo
  vinod viola violeta virgil vishal vito vivek vivian viviana vivienne vladimir wallace walter
  wanda warren wayne wei wendell wendy wesley whitney wilbur wilfred wilfredo wilhelmina willa
  willard william willie wilma winifred wojciech wyatt xander xavier ximena xiomara xochitl yadira
  yael yaretzi yasir yasmine yehuda yesenia yitzchok yoko yolanda yosef youssef yuki yuri yusuf
  yves yvette yvonne zach zachary zachery zahra zaid zainab zane zara zaria zeynep zoe zoey zoltan
  zora zuri
`;

/** Surnames that are frequent in the US and are not ordinary words. */
export const SURNAMES = `
  abbott acosta adams aguilar alvarez anderson andrews armstrong banerjee barker barnes becker
  bennett bowman boyd bradford brewer bryant burke butler byrd cabrera caldwell campbell carlson
  carpenter carr carrillo carroll castillo castro chambers chan chang chapman chavez cheng cho
  choi chowdhury christensen chung clark cohen coleman collins contreras cooper cortez cox
  crawford cruz cunningham curry daniels davidson davis dawson delgado desai diaz dixon dominguez
  doyle duncan dunn duong edwards ellis erickson espinoza estrada evans farmer ferguson fernandez
  figueroa fitzgerald fleming fletcher flores flynn foster fowler franco frazier freeman friedman
  fuentes fuller gallagher garcia gardner garza gibson gill goldberg gomez gonzales gonzalez
  goodman griffin guerrero gupta gutierrez guzman hale hamilton hammond hansen hanson harding
  hardy harmon harris harrison hart hawkins hayes henderson hernandez herrera hicks hoang hodges
  hoffman holland holloway holmes holt horton howell huang hughes hussain huynh ito iyer jacobs
  jenkins jennings jensen jimenez johnson johnston jones joshi kang kaplan katz kaur keller
  kennedy khan klein koch kowalski kumar lam lambert larson lin lindqvist liu lopez lowe lyons
  maldonado malone mann manning marquez marshall martinez mcdonald medina mehta mejia mendez
  mendoza meyer miller montoya moore morales moreno morris mueller munoz murphy murray myers
  nakamura navarro newman nguyen nichols norris novak nunez o'brien o'connor ochoa okafor olson
  ortega ortiz osborne owens pacheco padilla palmer parker patel patterson payne pearson pena
  perez perkins perry peters peterson pham phillips pierce porter powell rahman ramirez ramos rao
  reddy reyes reynolds rhodes richards richardson rios rivas rivera roberts robertson robinson
  rodriguez rogers rojas romero rosales rosenberg ruiz russo salazar salinas sanchez sanders
  sandoval santana santos sato schmidt schneider schroeder schultz schwartz serrano shah sharma
  shaw silva simmons simpson sims singh smith snider snyder solis soto stanton steele stephens
  stevens stewart sullivan sutton suzuki swanson tanaka thompson thornton torres townsend tran
  trujillo tucker turner valdez valencia vang vargas vasquez vaughn vazquez vega velasquez vu
  wagner walsh walters walton wang watkins watson weaver webb weber welch wheeler williams willis
  wilson wolfe wong wright wu xiong xu yamamoto yang yoon zhang zhao zhou zimmerman
`;

/** Given names that are also ordinary words or abbreviations. */
export const AMBIGUOUS_GIVEN_NAMES = `
  al amber angel april art august autumn barb bill bob brook bud carol chance chase chip christian
  clay cliff crystal dale dawn dean destiny don drew ed eve faith frank gene grace grant guy
  harmony hazel heather holly hope hunter iris ivy jack jade jan jay joy june lance lily mark
  mason max may melody miles norm olive pat pearl penny ray reed rich river rob robin rose ruby
  sage sandy sky sue summer trinity violet wade will willow
`;

/** Surnames that are also ordinary words. */
export const AMBIGUOUS_SURNAMES = `
  baker ball banks bell best bird bishop black block blue bond bridge brooks brown burns bush case
  cash castle child church cook court cross day east field fields fisher ford forest fox frost
  glass gold golden good gray green hall hand head hill house king knight lake land lane law
  little long love man march marsh moon mount north page park parks pen post power powers price
  prince rice sharp short silver small snow son south spring springs st stone street strong sun
  valley wall ward waters weeks well wells west white winter wolf wood woods young
`;
