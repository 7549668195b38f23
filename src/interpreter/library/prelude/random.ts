/** The parts of `<random>` that programs use. They give libstdc++'s numbers for a seed. */

type TwisterParameters = {
  word: string;
  bitCount: number;
  length: number;
  shift: number;
  twist: string;
  seedFactor: string;
  tempering: string;
};

function defineTwister(name: string, parameters: TwisterParameters): string {
  const { word, bitCount, length, shift, twist, seedFactor, tempering } = parameters;
  return `class ${name} {
    ${word} state[${length}];
    int index;
  public:
    explicit ${name}(unsigned long value = 5489) { seed(value); }
    void seed(unsigned long value) {
      state[0] = value;
      for (int i = 1; i < ${length}; i++) state[i] = ${seedFactor} * (state[i - 1] ^ state[i - 1] >> ${bitCount - 2}) + i;
      index = 0;
    }
    static unsigned long min() { return 0; }
    static unsigned long max() { return (${word})-1; }
    unsigned long operator()() {
      int following = (index + 1) % ${length};
      ${word} x = state[index] >> 31 << 31 | state[following] & 0x7fffffff;
      x = state[index] = state[(index + ${shift}) % ${length}] ^ x >> 1 ^ (x & 1 ? ${twist} : 0);
      index = following;
      ${tempering}
      return x;
    }
  };`;
}

export const RANDOM_SOURCES = {
  mt19937: defineTwister('mt19937', {
    word: 'unsigned',
    bitCount: 32,
    length: 624,
    shift: 397,
    twist: '0x9908b0df',
    seedFactor: '1812433253',
    tempering: 'x ^= x >> 11; x ^= x << 7 & 0x9d2c5680; x ^= x << 15 & 0xefc60000; x ^= x >> 18;',
  }),
  mt19937_64: defineTwister('mt19937_64', {
    word: 'unsigned long',
    bitCount: 64,
    length: 312,
    shift: 156,
    twist: '0xb5026f5aa96619e9',
    seedFactor: '6364136223846793005',
    tempering: `x ^= x >> 29 & 0x5555555555555555; x ^= x << 17 & 0x71d67fffeda60000;
      x ^= x << 37 & 0xfff7eee000000000; x ^= x >> 43;`,
  }),
  default_random_engine: `class default_random_engine {
    unsigned long state;
  public:
    explicit default_random_engine(unsigned long value = 1) { seed(value); }
    void seed(unsigned long value) { state = value % 2147483647 ? value % 2147483647 : 1; }
    static unsigned long min() { return 1; }
    static unsigned long max() { return 2147483646; }
    unsigned long operator()() { return state = state * 16807 % 2147483647; }
  };`,
  uniform_int_distribution: `template <class T = int> class uniform_int_distribution {
    T low, high;
  public:
    explicit uniform_int_distribution(T low = 0, T high = numeric_limits<T>::max()) : low(low), high(high) {}
    template <class G> T operator()(G& engine) { return low + __drawUpTo(engine, (unsigned long)high - low); }
  };`,
  random_device: `struct random_device {
    static unsigned min() { return 0; }
    static unsigned max() { return -1; }
    unsigned operator()() { return __drawEntropy(); }
  };`,
};
