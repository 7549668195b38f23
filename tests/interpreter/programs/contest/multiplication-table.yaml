source: |
  #include<stdio.h>
  int main()
  {
  	int i,j,n;
  	scanf("%d",&n);
  	for(i=1;i<=n;i++)
  	{
  		for(j=1;j<=i;j++) printf("%d×%d=%-3d",j,i,i*j);
  		printf("\n");
  	}
  	return 0;
  }
stdin: |
  5
stdout: |
  1×1=1  
  1×2=2  2×2=4  
  1×3=3  2×3=6  3×3=9  
  1×4=4  2×4=8  3×4=12 4×4=16 
  1×5=5  2×5=10 3×5=15 4×5=20 5×5=25 
